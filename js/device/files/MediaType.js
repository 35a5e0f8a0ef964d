/** The media type of a file that the app writes, by its name. */
export const mediaTypeOf = (name) => (name.endsWith('.csv') ? 'text/csv' : 'application/json');
