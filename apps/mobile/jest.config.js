module.exports = { displayName: 'mobile', preset: '@react-native/jest-preset' };
