import { fireEvent, screen } from '@testing-library/react-native';
import { leftInEnglish } from '../../testing/leftInEnglish';
import { createMemoryStore } from '../../testing/memoryStore';
import { enterReading, openTab, press, renderApp, settle, tap, type } from '../../testing/renderApp';
import { sampleProject } from '../../testing/sampleProject';
import { writeBackup } from '../utils/backup/writeBackup';
import { setReading } from '../utils/project/edits';
import { toDocument } from '../utils/storage/document';
import { keyOf } from '../utils/storage/generations';
import { TAB_NAMES } from './routes';

jest.useFakeTimers();

const JAPANESE_DEVICE = { languages: ['ja'], region: 'JP' };
const SPOKEN = ['aria-label', 'accessibilityLabel', 'accessibilityHint', 'placeholder'];

/** All that is written or would be read out. */
function wordsOf(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(wordsOf);
  return node ? [...SPOKEN.flatMap((name) => node.props[name] ?? []), ...wordsOf(node.children)] : [];
}

/** `sign` proves that the walk has arrived. */
function expectJapanese(sign) {
  const words = wordsOf(screen.toJSON());
  expect(words).toContainEqual(expect.stringContaining(sign));
  expect(words.filter((text) => leftInEnglish(text).length > 0)).toEqual([]);
}

async function visitDialog(opener, sign) {
  await press(opener);
  expectJapanese(sign);
  await tap('dialog-cancel');
}

async function openFromMenu(name) {
  await tap('menu-open');
  await tap(`${name}-open`);
}

function ballOf(name, code) {
  const { colorways, notes, ...project } = sampleProject(name, code);
  return { ...project, colorways: [{ ...colorways[0], name: '藍' }], notes: [{ ...notes[0], text: '金糸' }] };
}

test.each([
  [['ja', 'en'], '新しい作品'],
  [['de', 'ja', 'en'], '新しい作品'],
  [['en', 'ja'], 'New project'],
  [['de'], 'New project'],
])('a device that prefers %j says “%s”', async (languages, label) => {
  await renderApp([], { languages });
  expect(screen.getByTestId('project-new')).toHaveTextContent(label, { exact: false });
});

test('the app follows the device until a language is chosen, whatever else is set', async () => {
  const store = createMemoryStore();
  const labelPage = jest.fn();
  async function launch(languages) {
    await renderApp([], { store, languages, labelPage });
    await openFromMenu('settings');
  }
  await launch(['en']);
  await tap('unit-cm');
  screen.unmount();
  await launch(['ja']);
  expect(labelPage).toHaveBeenLastCalledWith('ja', '手まりプランニング');
  await tap('language-en');
  expect(labelPage).toHaveBeenLastCalledWith('en', 'Temari Planning');
  screen.unmount();
  await launch(['ja']);
  expect(screen.getByTestId('language-en')).toBeChecked();
  expect(screen.getByTestId('unit-cm')).toBeChecked();
});

test('of choices made in a rush, the last of each setting stands', async () => {
  await renderApp();
  await openFromMenu('settings');
  for (const choice of ['language-ja', 'unit-in', 'language-en']) fireEvent.press(screen.getByTestId(choice));
  await settle();
  expect(screen.getByTestId('language-en')).toBeChecked();
  expect(screen.getByTestId('unit-in')).toBeChecked();
});

describe('no English is left', () => {
  test('in the list, its menu and the form', async () => {
    await renderApp([], { ...JAPANESE_DEVICE, isStoragePersistent: async () => false });
    expectJapanese('作品はまだありません');
    await visitDialog('メニュー', 'このアプリについて');
    await openFromMenu('about');
    expectJapanese('母語とする人の確認は受けていません');
    await press('戻る');
    await openFromMenu('settings');
    await tap('unit-in');
    expectJapanese('言語');
    await press('戻る');
    await tap('project-new');
    await type('field-circumference', '60');
    await tap('project-save');
    expectJapanese('名前は1〜60文字');
    await visitDialog('戻る', '変更を破棄しますか');
    await type('field-name', '菊');
    await type('field-circumference', '9');
    await tap('project-save');
    await press('戻る');
    await visitDialog('インストール方法', 'ホーム画面に追加');
    await visitDialog('削除', '「菊」を削除しますか');
    await press('複製');
    expectJapanese('「菊のコピー」を追加しました');
  });

  test.each(['S6', 'C10'])('in any tab of a %s with findings', async (code) => {
    await renderApp([setReading('pole', 1, 171)(ballOf('菊', code))], JAPANESE_DEVICE);
    await openTab('菊', 'map');
    for (const tab of TAB_NAMES) await tap(`tab-${tab}`);
    // A tab that has been opened stays in the tree.
    await settle(1000);
    for (const sign of [
      '向きを戻す',
      '地割りの糸',
      'を測り直します',
      '印刷を確認',
      '用意するもの',
      '地巻き',
      'メモを追加',
    ])
      expectJapanese(sign);
  });

  test('in the dialogs and messages of a project', async () => {
    const { stored } = await renderApp([setReading('pole', 0, null)(ballOf('菊', 'S4'))], JAPANESE_DEVICE);
    await openTab('菊', 'audit');
    await enterReading('pole-0', '1635');
    expectJapanese('163.5ですか');
    await enterReading('pole-0', '163.5');
    expectJapanese('「点検済み」にしますか');
    await tap('dialog-cancel');
    await visitDialog('点検を消去', '点検を消去しますか');
    await visitDialog(/進み具合/, '（現在）');
    await tap('tab-strip');
    await press('印刷を確認');
    await type('print-check-length', '188');
    expectJapanese('使わないでください');
    await tap('dialog-cancel');
    await tap('tab-palette');
    await visitDialog(/地割りの糸/, '色合い');
    await press('配色を追加');
    await tap('dialog-confirm');
    await press('複製');
    expect((await stored())[0].colorways.map(({ name }) => name).sort()).toEqual([
      '藍',
      '藍のコピー',
      '配色2',
    ]);
    await tap('tab-notes');
    await press('メモを追加');
    await press('メモを保存');
    expectJapanese('メモを入力してください');
    await tap('project-edit');
    await tap('division-C8');
    await tap('project-save');
    expectJapanese('地割りをC8に変更しますか');
  });

  test('in Backup, or in the notices about storage', async () => {
    const [kiku, damaged, newer, stray] = ['菊', '梅', '松', '竹'].map((name) => ballOf(name, 'S4'));
    const disk = new Map([
      ['temari:head', '{"vers'],
      [keyOf(2, kiku.id), toDocument(kiku)],
      [keyOf(2, damaged.id), toDocument(damaged).slice(0, 200)],
      [keyOf(2, newer.id), JSON.stringify({ version: 2, project: newer })],
      [keyOf(1, stray.id), toDocument(stray)],
    ]);
    const { device } = await renderApp([], { ...JAPANESE_DEVICE, store: createMemoryStore(disk) });
    for (const sign of ['壊れていて', '新しいバージョン', '見つかりました']) expectJapanese(sign);
    await openFromMenu('backup');
    await tap('backup-export');
    device.pickedText = '{,';
    await tap('backup-import');
    expectJapanese('1行目');
    device.pickedText = Buffer.from(writeBackup([kiku], kiku.createdAt).bytes).toString();
    await tap('backup-import');
    await visitDialog('すべて置き換える', '元には戻せません');
    await tap('import-merge');
    expectJapanese('菊（読み込み）');
  });
});
