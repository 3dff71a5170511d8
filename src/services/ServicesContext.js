import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Provides the device services that the entry point passes to `App`. */
export const ServicesProvider = ({ services, children }) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

export const useServices = () => {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices: no ServicesProvider above this component');
  }
  return services;
};
