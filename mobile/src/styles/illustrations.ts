import cherryBonsai from '../../assets/illustrations/cherry-bonsai.webp';
import raceKart from '../../assets/illustrations/race-kart.webp';
import smallCottage from '../../assets/illustrations/small-cottage.webp';

/** Artwork with a transparent background, as `source` values for expo-image. */
export const illustrations = { cherryBonsai, raceKart, smallCottage };
