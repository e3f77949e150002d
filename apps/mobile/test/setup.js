const { default: logger } = require('@nozbe/watermelondb/utils/common/logger');
const { configure } = require('@testing-library/react-native');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

logger.silence();
configure({ asyncUtilTimeout: 15_000 });
