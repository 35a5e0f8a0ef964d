// Writes docs/record.schema.json from the schema that the app itself reads files with.
require('@babel/register');
const fs = require('node:fs');
const path = require('node:path');
const {recordJsonSchema} = require('../js/record/file/JsonSchema');

fs.writeFileSync(
  path.join(__dirname, '../docs/record.schema.json'),
  `${JSON.stringify(recordJsonSchema(), null, 2)}\n`,
);
