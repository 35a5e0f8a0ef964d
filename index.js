import {registerRootComponent} from 'expo';
import {App} from './js/shell/App';

registerRootComponent(App);
