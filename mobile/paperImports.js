// Paper's own map leaves out its dark theme, and one unmapped name would bring in the whole library.
const paper = require('react-native-paper/lib/mappings.json');

const MD3DarkTheme = { path: 'lib/module/styles/themes/v3/DarkTheme', name: 'MD3DarkTheme' };

module.exports = { ...paper, mappings: { ...paper.mappings, MD3DarkTheme } };
