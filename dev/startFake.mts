import {serveApp} from './serveApp.mjs';

await serveApp('?fake');
console.log('\nThe books live in the page, and start afresh when it is reloaded.');
