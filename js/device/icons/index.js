import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

/** A decorative icon, hidden from screen readers. `name` is one of those in js/catalog/Icons.js. */
export function Icon({name, size, color}) {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color}
      accessible={false}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    />
  );
}
