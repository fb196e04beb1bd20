import { createNativeDependencies } from '@/device/native/dependencies';
import { registerApplication } from '@/register-application';

registerApplication(createNativeDependencies());
