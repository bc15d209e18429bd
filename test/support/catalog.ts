import seedCities from '../../server/seed/cities.json';
import seedMaterials from '../../server/seed/materials.json';
import seedPlants from '../../server/seed/plants.json';
import seedStyles from '../../server/seed/styles.json';

function convertToApiItem({ sourceNotes, templates, ...item }) {
  const imageUrl = `/media/${item.slug}`;
  return { ...item, id: item.slug, imageUrl, thumbnailUrl: `${imageUrl}?size=thumbnail`, archived: false };
}

// The starter catalog as the API returns it, with each item's slug as its ID.
export const materials = seedMaterials.map((material) => ({
  ...convertToApiItem(material),
  priceBand: 'mid',
}));
export const plants = seedPlants.map(convertToApiItem);
export const styles = seedStyles.map(convertToApiItem);
export const cities = seedCities.map(({ sourceNotes, ...city }) => ({ ...city, id: city.name }));

export const getMaterial = (slug) => materials.find((material) => material.slug === slug);
export const getPlant = (slug) => plants.find((plant) => plant.slug === slug);
