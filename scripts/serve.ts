import { serveFolder } from './staticServer';

// A browser keeps projects by address, so a busy port is an error and never a reason to pick another.
const port = Number(process.env.PORT ?? 8080);

serveFolder('dist', port).then(
  ({ url }) => console.log(`Temari Planning is at ${url}`),
  (error) => {
    console.error(`Cannot serve on port ${port}: ${error.message}. Set PORT to use another.`);
    process.exitCode = 1;
  },
);
