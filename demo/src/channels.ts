export const CHANNELS = [
  {
    id: 'aurelia',
    name: 'Aurelia',
    colour: '#55204F',
    departments: ['Schmuck', 'Beauty'],
    shows: ['Glanzstücke', 'Schön mit Belleza', 'Das Schmuckkästchen', 'Zeit für mich'],
  },
  {
    id: 'aurelia-stil',
    name: 'Aurelia Stil',
    colour: '#1F4A5C',
    departments: ['Mode'],
    shows: ['Marlene Voss Mode', 'Gut zu Fuß', 'Lieblingsstücke'],
  },
  {
    id: 'aurelia-zuhause',
    name: 'Aurelia Zuhause',
    colour: '#35532F',
    departments: ['Küche', 'Wohnen', 'Garten', 'Technik'],
    shows: ['Kochen mit Freude', 'Schöner daheim', 'Grünglück', 'Einfach Technik'],
  },
];
