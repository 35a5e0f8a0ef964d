export const colours = {
  page: '#ffffff',
  section: '#f2f2f2',
  line: '#e0e0e0',
  fieldLine: '#79747e',
  text: '#1c1b1f',
  muted: '#5b5f66',
  scrim: 'rgba(0, 0, 0, 0.6)',

  teal: '#147b7b',
  deepTeal: '#0c5c5c',
  outline: '#1db3b3',
  selected: '#c9ffff',
  flash: 'rgba(29, 179, 179, 0.4)',

  // Fills that mean a warning and nothing else.
  amber: '#ffa500',
  red: '#c40000',

  brown: '#8f5b00',
  cream: '#fff2d9',
  sand: '#ffe0a8',
  purple: '#5b3fa8',
  blue: '#1a5fb4',
  green: '#1b7a33',
  slate: '#555555',
  paleTeal: '#dff7f7',
  paleRed: '#ffd9d9',
  paleGreen: '#d3f2d9',
};
