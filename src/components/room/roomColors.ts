/** The illustration's own colours; they are not part of the interface theme. */
export const roomColors = {
  bareFloor: '#DAD8CE',
  bareWall: '#F3F1EA',
  shadow: '#1F1A12',
  joint: '#6F675A',
  sunlight: '#FFEDBF',
  sectionTop: '#FFFFFF',
  sectionLeft: '#E6E1D5',
  sectionRight: '#CDC7B8',
  windowFrame: '#6B4A2B',
  skyTop: '#DCEDF3',
  skyBottom: '#FBFDF8',
} as const;
