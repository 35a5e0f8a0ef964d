// `npm start`: everything from a fresh clone to the app in a browser. Arguments go to the serve command.
require('./Build').installAndBuild();
process.argv.push('--open');
require('../../bin/serve');
