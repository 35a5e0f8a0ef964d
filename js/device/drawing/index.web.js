/** Shows SVG markup that the app wrote, as one image with a `name`. */
export const Drawing = ({svg, name, testID}) => (
  <div role="img" aria-label={name} data-testid={testID} dangerouslySetInnerHTML={{__html: svg}} />
);
