const path = require('node:path');

const BACKDROP_COLORS = { light: '#FEE1CF', dark: '#1E130C' };
const ACCENT_COLOR = '#F5964B';

/** Returns an absolute path, because the dev entry reuses the configuration from its own root. */
function getAssetPath(name) {
  return path.join(__dirname, '..', 'assets', `${name}.png`);
}

module.exports = { ACCENT_COLOR, BACKDROP_COLORS, getAssetPath };
