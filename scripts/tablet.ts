import { run } from './run';

// Metro listens on the local network here, because the tablet has to reach it.
run(`npx expo start ${process.argv.slice(2).join(' ')}`);
