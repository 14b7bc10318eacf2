import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useWords } from '../../context/WordsContext';
import type { InputProblem } from '../../utils/project/typedInput';
import { meaningName } from '../../utils/words/inputProblem';
import { FractionKeys } from './FractionKeys';

type Props = {
  text: string;
  /** Why the text was refused, once that is shown. */
  problem?: InputProblem;
  onChange: (text: string) => void;
  /** Gets the text of a meaning that the maker picked. */
  onPick: (text: string) => void;
};

/** Under a circumference's box: what else a refused number may mean, and the keys for inches. */
export function CircumferenceHelp({ text, problem, onChange, onPick }: Props): ReactElement {
  const words = useWords();
  const offers =
    problem?.code === 'otherMeaning' ? problem.offers.map((offer) => meaningName(offer, words)) : [];
  return (
    <>
      {offers.length > 0 && (
        <Row wraps>
          {offers.map((offer) => (
            <Button key={offer} label={offer} onPress={() => onPick(offer)} />
          ))}
        </Row>
      )}
      {words.unit === 'in' && <FractionKeys text={text} onChange={onChange} />}
    </>
  );
}
