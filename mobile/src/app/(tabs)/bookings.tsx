export { MyBookingsScreen as default } from '@/components/my-bookings/my-bookings-screen';
