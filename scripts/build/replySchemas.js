// Writes a JSON Schema for each route's reply, read from its handler's TypeScript return type,
// so that /openapi.json cannot drift from the code.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import ts from 'typescript';

const { config } = ts.readConfigFile('tsconfig.server.json', ts.sys.readFile);
const { options } = ts.convertCompilerOptionsFromJson(config.compilerOptions, '.');
const program = ts.createProgram([resolve('server/features/index.ts')], options);
const checker = program.getTypeChecker();
const { TypeFlags: Is } = ts;

const named = {};
const membersOf = (type) => (type.isUnion() ? type.types : [type]);
const isAbsent = (type) => Boolean(type.flags & (Is.Undefined | Is.Void | Is.Never));
const isOurs = (file) => !file.fileName.includes('/node_modules/');

function described(schema, symbol) {
  const description = ts.displayPartsToString(symbol.getDocumentationComment(checker));
  return description ? { ...schema, description } : schema;
}

function unionSchema(type) {
  const present = type.types.filter((member) => !isAbsent(member));
  const words = present.filter((member) => member.isStringLiteral());
  const others = present.filter((member) => !words.includes(member)).map(schemaOf);
  const choices = [
    ...(words.length > 0 ? [{ type: 'string', enum: words.map((word) => word.value) }] : []),
    ...new Map(others.map((schema) => [JSON.stringify(schema), schema])).values(),
  ];
  return choices.length === 1 ? choices[0] : { anyOf: choices };
}

function objectSchema(type) {
  const fields = checker.getPropertiesOfType(type).map((symbol) => {
    const fieldType = checker.getTypeOfSymbol(symbol);
    const schema = described(schemaOf(fieldType), symbol);
    return { name: symbol.name, schema, required: !membersOf(fieldType).some(isAbsent) };
  });
  const values = type.getStringIndexType();
  return {
    type: 'object',
    properties: Object.fromEntries(fields.map(({ name, schema }) => [name, schema])),
    required: fields.filter(({ required }) => required).map(({ name }) => name),
    ...(values && { additionalProperties: schemaOf(values) }),
  };
}

function schemaOf(type) {
  if (type.flags & Is.BooleanLike) return { type: 'boolean' };
  if (type.isUnion()) return unionSchema(type);
  if (type.isStringLiteral()) return { type: 'string', enum: [type.value] };
  if (type.flags & Is.StringLike) return { type: 'string' };
  if (type.flags & Is.NumberLike) return { type: 'number' };
  if (type.flags & Is.Null) return { type: 'null' };
  if (checker.isArrayLikeType(type) && type.flags & Is.Object) {
    return { type: 'array', items: schemaOf(type.getNumberIndexType()) };
  }
  if (!(type.flags & (Is.Object | Is.Intersection))) return {};

  const { symbol } = type;
  const isGeneric = type.objectFlags & ts.ObjectFlags.Reference && type.typeArguments?.length > 0;
  if (!(symbol?.flags & ts.SymbolFlags.Interface) || isGeneric) return objectSchema(type);
  if (!named[symbol.name]) {
    named[symbol.name] = {}; // In case it refers to itself.
    named[symbol.name] = described(objectSchema(type), symbol);
  }
  return { $ref: `#/components/schemas/${symbol.name}` };
}

/** A Buffer, a stream or Fastify's reply: the handler sends something other than JSON. */
const isRaw = (type) =>
  type.flags & Is.StringLike ||
  (type.symbol?.flags & (ts.SymbolFlags.Interface | ts.SymbolFlags.Class) &&
    !checker.isArrayLikeType(type) &&
    !isOurs(type.symbol.declarations[0].getSourceFile()));

function replyOf(handler) {
  const declared = handler.getCallSignatures()[0].getReturnType();
  const returned = declared.flags & Is.Substitution ? declared.baseType : declared; // NoInfer<T>
  const type = checker.getAwaitedType(returned) ?? returned;
  const mayBeEmpty = membersOf(type).some(isAbsent);
  if (membersOf(type).every(isAbsent)) return { reply: null, mayBeEmpty };
  return { reply: membersOf(type).some(isRaw) ? 'raw' : schemaOf(type), mayBeEmpty };
}

const routes = {};

/** Finds calls of `route`, and of the functions named `…Route` that wrap it. */
function visit(node) {
  ts.forEachChild(node, visit);
  if (!ts.isCallExpression(node) || !/^(route|\w+Route)$/.test(node.expression.getText())) return;
  const definition = checker.getTypeAtLocation(node);
  if (definition.symbol?.name !== 'Route') return;
  const field = (name) => checker.getTypeOfSymbol(definition.getProperty(name));
  const needsKey = /\bidempotencyKey\(\)/.test(node.getText());
  for (const url of membersOf(field('url')).filter((each) => each.isStringLiteral())) {
    routes[`${field('method').value} ${url.value}`] ??= {
      ...replyOf(field('handle')),
      needsKey,
    };
  }
}

program.getSourceFiles().filter(isOurs).forEach(visit);
mkdirSync(process.argv[2], { recursive: true });
writeFileSync(join(process.argv[2], 'schemas.json'), JSON.stringify({ routes, named }));
