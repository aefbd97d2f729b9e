import { createContext, useContext } from 'react'

export const ServicesContext = createContext(null)

/** The device's adapters, with the feed, the library and the recorder built on them. */
export default function useServices() {
  return useContext(ServicesContext)
}
