const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

/**
 * Gives the tests the Firestore build that uses WebChannel, as a phone does. The Node build uses gRPC, whose Listen
 * stream the emulator corrupts under concurrent writes: https://github.com/firebase/firebase-tools/issues/8654
 */
module.exports = function resolveModule(request, options) {
    const conditions = request === '@firebase/firestore' ? ['browser', 'require', 'default'] : options.conditions;
    return resolveWorkletsModule(request, { ...options, conditions });
};
