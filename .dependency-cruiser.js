export default {
  forbidden: [
    { name: 'import-circle', severity: 'error', from: {}, to: { circular: true } },
    // An import that is not followed could hide a circle.
    {
      name: 'not-followed',
      severity: 'error',
      from: {},
      to: { path: '^@/', couldNotResolve: true },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '/generated/' },
    // A circle of types counts too.
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
