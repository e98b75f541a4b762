// A phone has every screen installed.
export { RouteView as RouteLoader } from './route-view';
