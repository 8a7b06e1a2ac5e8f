// Metro bundles and runs all that an index file re-exports. These two halves lead each import past
// the index, to the file that declares the name. Babel only marks the import, since what it makes is
// cached for as long as the importing file is unchanged, and the name may move.

const { readFileSync } = require('node:fs');
const { parse } = require('@babel/parser');

/** Packages whose files do nothing but export. */
const PACKAGES =
  /^(@church-directory\/core|@react-navigation\/[\w-]+|@tanstack\/[\w-]+|react-i18next)$/;
const MARK = '?export=';

function markImports({ types }) {
  return {
    visitor: {
      ImportDeclaration(path) {
        const { source, specifiers } = path.node;
        if (
          !PACKAGES.test(source.value) ||
          !specifiers.every((one) => types.isImportSpecifier(one))
        )
          return;
        const marked = (one) => types.stringLiteral(source.value + MARK + one.imported.name);
        // Each copy keeps the statement's place in the source, by which Metro tells `import` from `require`.
        path.replaceWithMultiple(
          specifiers.map((one) => ({ ...path.node, specifiers: [one], source: marked(one) })),
        );
      },
    },
  };
}

const parsed = new Map();

function statementsOf(file) {
  if (!parsed.has(file)) {
    const options = { sourceType: 'module', plugins: ['typescript'] };
    parsed.set(file, parse(readFileSync(file, 'utf8'), options).program.body);
  }
  return parsed.get(file);
}

function declares({ declaration }, name) {
  return (declaration?.declarations ?? [declaration]).some((one) => one?.id?.name === name);
}

/** The last file along the re-exports that has `name` under that name, if `file` exports it at all. */
function homeOf(name, file, resolve) {
  const statements = statementsOf(file);
  const follow = ({ source }) => homeOf(name, resolve(source.value, file), resolve);
  const keepsName = ({ local, imported, exported }) =>
    local?.name === name && (imported ?? exported)?.name === name;

  const own = statements.find(
    (one) =>
      one.type === 'ExportNamedDeclaration' &&
      (declares(one, name) || one.specifiers.some(({ exported }) => exported.name === name)),
  );
  if (own) {
    const origin = statements.find((one) => one.source && one.specifiers?.some(keepsName));
    return (origin && follow(origin)) ?? file;
  }
  return statements
    .filter(({ type }) => type === 'ExportAllDeclaration')
    .reduce((found, all) => found ?? follow(all), undefined);
}

function resolveImport(context, request, platform) {
  const [source, name] = request.split(MARK);
  const index = context.resolveRequest(context, source, platform);
  if (!name) return index;
  const resolve = (next, originModulePath) =>
    context.resolveRequest({ ...context, originModulePath }, next, platform).filePath;
  return { ...index, filePath: homeOf(name, index.filePath, resolve) ?? index.filePath };
}

module.exports = { markImports, resolveImport };
