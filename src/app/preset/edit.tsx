export { PresetForm as default } from '@/components/preset/PresetForm';
