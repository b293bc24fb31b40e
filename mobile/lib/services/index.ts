export { useServices } from './context';
export { createServices, type Services } from './create-services';
export { ServicesProvider } from './ServicesProvider';
