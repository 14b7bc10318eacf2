import { run } from './run';
import { writeServiceWorker } from './serviceWorker';

const [folder = 'dist'] = process.argv.slice(2);

run(`npx expo export --platform web --output-dir ${folder}`);
void writeServiceWorker(folder);
