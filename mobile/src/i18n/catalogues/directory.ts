export const en = {
  clear: 'Clear the search',
  searchPeople: 'Search people',
  searchFamilies: 'Search families',
  searchGroups: 'Search groups',
  nothingFound: 'Nothing found. Try fewer letters.',
  nothingToPick: 'There is nothing to choose from yet.',
  people_one: '{{count}} person',
  people_other: '{{count}} people',
};

export const es: typeof en = {
  clear: 'Borrar la búsqueda',
  searchPeople: 'Buscar personas',
  searchFamilies: 'Buscar familias',
  searchGroups: 'Buscar grupos',
  nothingFound: 'No hay resultados. Prueba con menos letras.',
  nothingToPick: 'Todavía no hay nada que elegir.',
  people_one: '{{count}} persona',
  people_other: '{{count}} personas',
};
