import admin from './admin.json';
import airKits from './airKits.json';
import assistant from './assistant.json';
import auth from './auth.json';
import common from './common.json';
import enums from './enums.json';
import errors from './errors.json';
import estimates from './estimates.json';
import favorites from './favorites.json';
import home from './home.json';
import materials from './materials.json';
import moodboards from './moodboards.json';
import plants from './plants.json';
import profile from './profile.json';
import quotes from './quotes.json';
import saved from './saved.json';
import vendors from './vendors.json';

export const en = {
  admin,
  airKits,
  assistant,
  auth,
  common,
  enums,
  errors,
  estimates,
  favorites,
  home,
  materials,
  moodboards,
  plants,
  profile,
  quotes,
  saved,
  vendors,
};
