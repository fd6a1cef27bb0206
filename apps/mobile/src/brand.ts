export const BRAND = {
  name: 'Aurelia',
  accent: { light: '#55204F', dark: '#E6B8DE' },
};
