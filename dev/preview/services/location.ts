export { location } from '@/services/native/location'
