// Metro bundles whole modules, so a release rewrites named imports to the modules of their members.
// react-native-calendars imports one function from the root of lodash.
const lodashMemberImports = ['transform-imports', { lodash: { transform: 'lodash/${member}' } }];

module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: { plugins: ['react-native-paper/babel', lodashMemberImports] } },
};
