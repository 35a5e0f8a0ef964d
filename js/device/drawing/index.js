import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';

/** Shows SVG markup that the app wrote, as one image with a `name`. */
export const Drawing = ({svg, name, testID}) => (
  <View accessible role="img" aria-label={name} testID={testID}>
    <SvgXml xml={svg} />
  </View>
);
