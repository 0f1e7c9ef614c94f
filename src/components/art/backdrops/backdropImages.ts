import city from '../../../../assets/backgrounds/city.webp';
import cityForeground from '../../../../assets/backgrounds/city_foreground.webp';
import cityLand from '../../../../assets/backgrounds/city_land.webp';
import citySky from '../../../../assets/backgrounds/city_sky.webp';
import forest from '../../../../assets/backgrounds/forest.webp';
import forestForeground from '../../../../assets/backgrounds/forest_foreground.webp';
import forestLand from '../../../../assets/backgrounds/forest_land.webp';
import forestSky from '../../../../assets/backgrounds/forest_sky.webp';
import islands from '../../../../assets/backgrounds/islands.webp';
import islandsForeground from '../../../../assets/backgrounds/islands_foreground.webp';
import islandsLand from '../../../../assets/backgrounds/islands_land.webp';
import islandsSky from '../../../../assets/backgrounds/islands_sky.webp';
import menu from '../../../../assets/backgrounds/menu.webp';
import menuForeground from '../../../../assets/backgrounds/menu_foreground.webp';
import menuLand from '../../../../assets/backgrounds/menu_land.webp';
import menuSky from '../../../../assets/backgrounds/menu_sky.webp';
import mountain from '../../../../assets/backgrounds/mountain.webp';
import mountainForeground from '../../../../assets/backgrounds/mountain_foreground.webp';
import mountainLand from '../../../../assets/backgrounds/mountain_land.webp';
import mountainSky from '../../../../assets/backgrounds/mountain_sky.webp';
import space from '../../../../assets/backgrounds/space.webp';
import spaceForeground from '../../../../assets/backgrounds/space_foreground.webp';
import spaceLand from '../../../../assets/backgrounds/space_land.webp';
import spaceSky from '../../../../assets/backgrounds/space_sky.webp';
import valley from '../../../../assets/backgrounds/valley.webp';
import valleyForeground from '../../../../assets/backgrounds/valley_foreground.webp';
import valleyLand from '../../../../assets/backgrounds/valley_land.webp';
import valleySky from '../../../../assets/backgrounds/valley_sky.webp';
import type {BackdropId, BackdropLayer} from '../../../types/backdrop';

type BackdropImages = Record<BackdropLayer | 'flat', number>;

/** Built by `npm run backdrops`. */
export const BACKDROP_IMAGES: Record<BackdropId, BackdropImages> = {
  city: {flat: city, sky: citySky, land: cityLand, foreground: cityForeground},
  forest: {
    flat: forest,
    sky: forestSky,
    land: forestLand,
    foreground: forestForeground,
  },
  islands: {
    flat: islands,
    sky: islandsSky,
    land: islandsLand,
    foreground: islandsForeground,
  },
  menu: {flat: menu, sky: menuSky, land: menuLand, foreground: menuForeground},
  mountain: {
    flat: mountain,
    sky: mountainSky,
    land: mountainLand,
    foreground: mountainForeground,
  },
  space: {
    flat: space,
    sky: spaceSky,
    land: spaceLand,
    foreground: spaceForeground,
  },
  valley: {
    flat: valley,
    sky: valleySky,
    land: valleyLand,
    foreground: valleyForeground,
  },
};
