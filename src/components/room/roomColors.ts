/** The illustration's own colours; they are not part of the interface theme. */
export const roomColors = {
  bareFloor: '#DAD8CE',
  bareWall: '#F3F1EA',
  shadow: '#1F1A12',
  sunlight: '#FFF6DC',
  sectionTop: '#FFFFFF',
  sectionLeft: '#F1EEE6',
  sectionRight: '#DCD8CC',
  windowFrame: '#6B4A2B',
  skyTop: '#DCEDF3',
  skyBottom: '#FBFDF8',
} as const;
