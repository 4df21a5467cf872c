import type { LocationPermission } from '@/services/location';
import type { NotificationPermission } from '@/services/notifier';
import type { PhotoPermission } from '@/services/photo-library';
import { createQueryFn } from '@/store/api/create-query-fn';
import { deviceApi } from '@/store/api/device-api';

interface Permissions {
  photos: PhotoPermission;
  notifications: NotificationPermission;
  location: LocationPermission;
}

export const permissionApi = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    getPermissions: build.query<Permissions, void>({
      queryFn: createQueryFn(async ({ services }) => ({
        photos: await services.photoLibrary.getPermission(),
        notifications: await services.notifier.getPermission(),
        location: await services.location.getPermission(),
      })),
      providesTags: ['Device'],
    }),
    requestPhotoPermission: build.mutation<PhotoPermission, void>({
      queryFn: createQueryFn(({ services }) => services.photoLibrary.requestPermission()),
      invalidatesTags: ['Device'],
    }),
    requestNotificationPermission: build.mutation<NotificationPermission, void>({
      queryFn: createQueryFn(({ services }) => services.notifier.requestPermission()),
      invalidatesTags: ['Device'],
    }),
    requestLocationPermission: build.mutation<LocationPermission, 'foreground' | 'background'>({
      queryFn: createQueryFn(({ services }, level: 'foreground' | 'background') =>
        services.location.requestPermission(level),
      ),
      invalidatesTags: ['Device'],
    }),
  }),
});

export const {
  useGetPermissionsQuery,
  useRequestPhotoPermissionMutation,
  useRequestNotificationPermissionMutation,
  useRequestLocationPermissionMutation,
} = permissionApi;
