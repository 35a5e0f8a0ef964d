export {withdrawOffers as resetPanel} from './Offers';
