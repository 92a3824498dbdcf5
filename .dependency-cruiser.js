const DEVICE_LIBRARIES =
  'node_modules/(@react-native-(async-storage|community)/|react-native-(config|fs|get-random-values|haptic-feedback|html-to-pdf|keychain|notify-kit|permissions|print|share|vision-camera))';

const never = (name, from, to) => ({
  name,
  severity: 'error',
  from: {path: from},
  to: typeof to === 'string' ? {path: to} : to,
});

module.exports = {
  forbidden: [
    never('no-cycles', '.', {circular: true, viaOnly: {dependencyTypesNot: ['type-only']}}),
    never('everything-resolves', '.', {couldNotResolve: true, dependencyTypesNot: ['type-only']}),
    never('core-stands-alone', '^core/', {
      pathNot: '^core/|node_modules/(@types/)?(big\\.js|date-fns|html-escaper|zod)/',
    }),
    never('app-knows-only-core', '^(src/|App)', '^(server|platform|dev|test|bench)/'),
    never('server-knows-only-core', '^server/', '^(src|platform|dev|test|bench)/'),
    never('phone-ships-no-stand-in', '^(platform/|index)', '^(server|dev|test|bench)/'),
    never('only-platform-touches-the-device', '^(src/|App)', DEVICE_LIBRARIES),
    never('features-know-no-navigator', '^src/features/', {
      path: '^src/(navigation|providers)/',
      pathNot: '^src/navigation/routes',
    }),
    never(
      'kit-knows-no-feature',
      '^src/(api|components|hooks|i18n|services|store|theme)/',
      '^src/(features|navigation|providers)/',
    ),
    never(
      'domain-draws-nothing',
      '^src/features/[^/]+/domain/',
      '/presentation/|^src/components/|node_modules/react-native/',
    ),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: '\\.test\\.tsx?$'},
    tsConfig: {fileName: 'tsconfig.json'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'node', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
