// npm runs this after an install in the checkout, before `npm pack`, and when installing from a git address.
require('./Build').installAndBuild();
