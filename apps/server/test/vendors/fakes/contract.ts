import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Ajv } from 'ajv';
import { Ajv2020 } from 'ajv/dist/2020.js';

// The vendors' OpenAPI documents are theirs, and so are kept beside the checkout: <vendor>/openapi.json.
const folder = path.resolve(import.meta.dirname, '../../../../../../shared/providers');
const specFile = (vendor) => path.join(folder, vendor, 'openapi.json');

export const hasSpec = (vendor) => existsSync(specFile(vendor));

/** OpenAPI 3.0's `nullable` as JSON Schema has it. */
function withoutNullable(_key, node) {
  if (typeof node?.nullable !== 'boolean') return node;
  const { nullable, ...schema } = node;
  return nullable ? { anyOf: [schema, { type: 'null' }] } : schema;
}

function load(vendor) {
  const spec = JSON.parse(readFileSync(specFile(vendor), 'utf8'), withoutNullable);
  const Validator = spec.openapi.startsWith('3.1') ? Ajv2020 : Ajv;
  const ajv = new Validator({ strict: false, validateFormats: false, validateSchema: false, unicodeRegExp: false });
  ajv.addSchema({ components: spec.components }, 'spec');

  const resolve = (node) =>
    node?.$ref
      ? resolve(
          node.$ref
            .split('/')
            .slice(1)
            .reduce((parent, key) => parent[key], spec),
        )
      : node;
  const compiled = new Map();
  function errorsOf(label, schema, value) {
    const source = JSON.stringify(schema).replaceAll('"$ref":"#/', '"$ref":"spec#/');
    if (!compiled.has(source)) compiled.set(source, ajv.compile(JSON.parse(source)));
    const validate = compiled.get(source);
    return validate(value) ? [] : [`${label}: ${ajv.errorsText(validate.errors)}`];
  }
  return { spec, resolve, errorsOf };
}

function fromQueryText(text, schema) {
  const { type } = schema.anyOf?.[0] ?? schema;
  if (type === 'array') return text.split(',');
  return type === 'string' ? text : JSON.parse(text);
}

/** The specs allow unknown fields, which a vendor would ignore: a misspelt filter must not pass. */
function unknownFields(value, node, resolve) {
  const schema = resolve(resolve(node).anyOf?.[0] ?? node);
  if (Array.isArray(value)) return value.flatMap((item) => unknownFields(item, schema.items, resolve));
  if (!value || !schema.properties) return [];
  return Object.entries(value).flatMap(([key, field]) =>
    schema.properties[key] ? unknownFields(field, schema.properties[key], resolve) : [`unknown field ${key}`],
  );
}

function breachesOf({ spec, resolve, errorsOf }, { method, route, query, body, status, answer }) {
  const shape = route.replaceAll(/:\w+/g, '{}');
  const [, item] = Object.entries(spec.paths).find(([each]) => each.replaceAll(/{\w+}/g, '{}') === shape) ?? [];
  const operation = item?.[method.toLowerCase()];
  if (!operation) return ['no such operation'];

  const schemaOf = (part) => Object.values(resolve(part).content)[0].schema;
  const parameters = (operation.parameters ?? []).map(resolve).filter((parameter) => parameter.in === 'query');
  const response = operation.responses[status] ?? operation.responses[`${String(status)[0]}XX`];
  return [
    ...parameters.filter(({ name, required }) => required && !(name in query)).map(({ name }) => `${name} is missing`),
    ...Object.entries(query).flatMap(([name, text]) => {
      const schema = resolve(parameters.find((parameter) => parameter.name === name)?.schema);
      return schema ? errorsOf(name, schema, fromQueryText(text, schema)) : [`unknown parameter ${name}`];
    }),
    ...(body ? errorsOf('request', schemaOf(operation.requestBody), body) : []),
    ...(body ? unknownFields(body, schemaOf(operation.requestBody), resolve) : []),
    ...(response ? errorsOf('answer', schemaOf(response), answer) : []),
  ];
}

const loaded = new Map();

/** Where requests or answers depart from the vendor's OpenAPI document. */
export function breaches(vendor, exchanges) {
  if (!loaded.has(vendor)) {
    loaded.set(vendor, hasSpec(vendor) ? load(vendor) : null);
    if (!hasSpec(vendor))
      console.warn(`Traffic is not checked against ${vendor}'s spec: ${specFile(vendor)} is absent`);
  }
  const contract = loaded.get(vendor);
  if (!contract) return [];
  return exchanges.flatMap((exchange) =>
    breachesOf(contract, exchange).map((breach) => `${exchange.method} ${exchange.route}: ${breach}`),
  );
}
