export { CookedDishForm as default } from '@/components/preset/CookedDishForm';
