// For Jest. Expo applies the same preset to the app by itself.
module.exports = { presets: ['babel-preset-expo'] };
