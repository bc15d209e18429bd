import haveli from '@assets/pictures/haveli.webp';
import kotaStone from '@assets/pictures/kota-stone.webp';
import materials from '@assets/pictures/materials.webp';
import greenPaint from '@assets/pictures/mineral-silicate-paint.webp';
import moneyPlant from '@assets/pictures/money-plant.webp';
import peaceLily from '@assets/pictures/peace-lily.webp';
import rammedEarth from '@assets/pictures/rammed-earth.webp';
import terracotta from '@assets/pictures/terracotta-cladding.webp';
import balcony from '@assets/rooms/balcony.webp';
import bathroom from '@assets/rooms/bathroom.webp';
import bedroom from '@assets/rooms/bedroom.webp';
import courtyard from '@assets/rooms/courtyard.webp';
import kitchen from '@assets/rooms/kitchen.webp';
import living from '@assets/rooms/living.webp';
import study from '@assets/rooms/study.webp';

/** Pictures bundled with the app. Catalog images come from the server. */
export const pictures = {
  courtyard,
  greenPaint,
  haveli,
  kotaStone,
  materials,
  moneyPlant,
  peaceLily,
  rammedEarth,
  terracotta,
};

export const roomPictures = { living, bedroom, kitchen, bathroom, balcony, study };
