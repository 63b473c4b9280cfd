export { serveWebBuild as default } from './webBuild.js';
