// Writes src/store/api/generated/ from server/openapi.json. Run it with `npm run generate:api`.
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

const SCHEMA_PATH = path.join(__dirname, '../../server/openapi.json');
const OUTPUT_DIRECTORY = path.join(__dirname, '../src/store/api/generated');
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';
const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'pattern',
  'minimum',
  'maximum',
  'minItems',
  'maxItems',
];

interface Operation {
  operationId: string;
  parameters?: { name: string; in: string }[];
}

interface OpenApiDocument {
  paths: Record<string, { get?: Operation }>;
  components: { schemas: Record<string, Record<string, unknown>> };
}

async function renderEndpoints(): Promise<string> {
  const source = await generateEndpoints({
    schemaFile: SCHEMA_PATH,
    apiFile: '~/store/api/baseApi',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    hooks: { queries: true, lazyQueries: true, mutations: true },
    encodePathParams: true,
    useUnknown: true,
  });
  // React Native cannot build a Blob from bytes, so a binary body is a typed array.
  return String(source).replaceAll('body: Blob', 'body: Uint8Array<ArrayBuffer>');
}

function renderPagedEndpoint(urlPath: string, { operationId, parameters = [] }: Operation): string {
  const typeName = `Api.${capitalizeName(operationId)}`;
  const url = urlPath.replace(
    /\{(\w+)\}/g,
    (_, name) => `\${encodeURIComponent(queryArg.${name})}`
  );
  const otherParameters = parameters.filter(({ name }) => name !== 'cursor');
  const queryParameters = otherParameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => `${name}: queryArg.${name},`);
  const hasArgument = otherParameters.length > 0;
  const argumentType = hasArgument ? `Omit<${typeName}ApiArg, 'cursor'>` : 'void';

  return `${operationId}Pages: build.infiniteQuery<${typeName}ApiResponse, ${argumentType}, string | null>({
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    query: ({ ${hasArgument ? 'queryArg,' : ''} pageParam }) => ({
      url: \`${url}\`,
      params: { ${queryParameters.join(' ')} cursor: pageParam },
    }),
  }),`;
}

/** Adds an infinite query named `<operationId>Pages` for every GET route that takes a cursor. */
function renderPagedEndpoints({ paths }: OpenApiDocument): string {
  const routes = Object.entries(paths).flatMap(([urlPath, { get: operation }]) =>
    operation?.parameters?.some(({ name }) => name === 'cursor') ? [{ urlPath, operation }] : []
  );
  const endpoints = routes.map(({ urlPath, operation }) => renderPagedEndpoint(urlPath, operation));
  const hookNames = routes.map(
    ({ operation }) => `use${capitalizeName(operation.operationId)}PagesInfiniteQuery`
  );

  return `import * as Api from './endpoints';

    export const pagedApi = Api.generatedApi.injectEndpoints({
      endpoints: (build) => ({ ${endpoints.join('\n')} }),
    });

    export const { ${hookNames.join(', ')} } = pagedApi;`;
}

/** Exports the limits and enum values of the named schemas, for forms and pickers. */
function renderInputRules({ components }: OpenApiDocument): string {
  const limits: Record<string, unknown> = {};
  const enumValues: Record<string, unknown> = {};
  for (const [componentName, schema] of Object.entries(components.schemas)) {
    // A schema that requests use is listed with this suffix.
    const name = componentName.replace(/Input$/, '');
    const entries = Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
    if (entries.length > 0) {
      limits[name] = Object.fromEntries(entries);
    }
    if (schema.enum) {
      enumValues[name] = schema.enum;
    }
  }

  return `/** Text lengths count grapheme clusters. */
    export const inputLimits = ${JSON.stringify(limits)} as const;

    export const enumValues = ${JSON.stringify(enumValues)} as const;`;
}

/** Exports the colours of enum values, which the server's web pages show too. */
function renderColors({ components: { schemas } }: OpenApiDocument): string {
  return `export const profileColors = ${JSON.stringify(schemas.ProfileColor?.['x-colors'])} as const;

    export const setThemeColors = ${JSON.stringify(schemas.ThemeSlug?.['x-colors'])} as const;`;
}

function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

async function writeSourceFile(fileName: string, source: string): Promise<void> {
  const filepath = path.join(OUTPUT_DIRECTORY, fileName);
  const prettierOptions = await resolveConfig(filepath);
  await writeFile(filepath, await format(HEADER + source, { ...prettierOptions, filepath }));
}

async function generateApi(): Promise<void> {
  const document: OpenApiDocument = JSON.parse(await readFile(SCHEMA_PATH, 'utf8'));
  await writeSourceFile('endpoints.ts', await renderEndpoints());
  await writeSourceFile('pagedEndpoints.ts', renderPagedEndpoints(document));
  await writeSourceFile('inputRules.ts', renderInputRules(document));
  await writeSourceFile('colors.ts', renderColors(document));
}

void generateApi();
