import { environmentManager, notifyManager } from '@tanstack/react-query';

// By default the cache notifies React in a timer, which would fire outside a test's `act` scope.
notifyManager.setScheduler(queueMicrotask);

// In server mode the cache sets no garbage-collection timers, which would keep Jest running.
environmentManager.setIsServer(() => true);
