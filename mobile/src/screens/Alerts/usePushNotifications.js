import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useMarkTargetRead } from '../../api/alerts.js';
import { WORKFLOW_QUERY_KEYS } from '../../api/procedures.js';
import { invalidateAfterWrite } from '../../api/queries.js';
import { useDismissOverlays } from '../../components/OverlayProvider.js';
import { useSession } from '../../lib/services.js';
import { getTargetRoute } from './alertTargets.js';
import { usePushTokenSync } from './usePushTokenSync.js';

/** Handles push for the whole session. It never asks for the permission. */
export function usePushNotifications() {
  const navigation = useNavigation();
  const { device, user, queryClient } = useSession();
  const markTargetRead = useMarkTargetRead();
  const dismissOverlays = useDismissOverlays();
  usePushTokenSync();

  const openTappedPush = useEffectEvent(({ userId, targetType, targetId }) => {
    // The notification centre can still hold pushes for this phone's previous user.
    if (userId !== user.id) return;
    const { name, params } = getTargetRoute({ type: targetType, id: targetId });
    dismissOverlays();
    // `navigate` would replace an open screen of the same route, and lose its unsent comment.
    navigation.push(name, params);
    if (targetId) markTargetRead.mutate(targetId);
  });

  useEffect(() => device.notifications.subscribeToTaps((data) => openTappedPush(data)), [device]);

  useEffect(
    () =>
      device.notifications.subscribeToDeliveries(() =>
        invalidateAfterWrite(queryClient, WORKFLOW_QUERY_KEYS),
      ),
    [device, queryClient],
  );
}
