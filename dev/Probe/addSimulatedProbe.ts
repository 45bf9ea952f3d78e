import type {BluetoothStatus} from '../../App/Models/Probe';
import type {Clock} from '../../App/Services/Clock';
import type {ProbeClient} from '../../App/Services/ProbeClient';
import type {Unsubscribe} from '../../App/Services/Unsubscribe';
import {ScriptedProbeClient, SIMULATED_PROBE} from './ScriptedProbeClient';
import {READING_INTERVAL_MS, ScriptPlayer, type ObservableStore} from './ScriptPlayer';

const LISTED_PROBE = {...SIMULATED_PROBE, name: 'Simulated probe'};

/** For debug phone builds: lists a simulated probe beside those of `realClient`, in real time. */
export function addSimulatedProbe(realClient: ProbeClient, clock: Clock) {
  const simulatedClient = new ScriptedProbeClient(clock);
  simulatedClient.nearbyProbes = [{probe: LISTED_PROBE, rssiDbm: -48}];
  const player = new ScriptPlayer(simulatedClient);
  clock.subscribeToTicks(READING_INTERVAL_MS, () => player.playNextSecond());

  const clients: ProbeClient[] = [simulatedClient, realClient];
  let hasBluetooth = true;

  function subscribeToAll(subscribe: (client: ProbeClient) => Unsubscribe): Unsubscribe {
    const subscriptions = clients.map(subscribe);
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  // The iOS simulator has no Bluetooth, and the simulated probe needs none.
  function mapStatus(status: BluetoothStatus): BluetoothStatus {
    hasBluetooth = status !== 'unsupported';
    return hasBluetooth ? status : 'ready';
  }

  const probeClient: ProbeClient = {
    checkStatus: async () => mapStatus(await realClient.checkStatus()),
    requestAccess: async () => mapStatus(await realClient.requestAccess()),
    openSystemSettings: page => realClient.openSystemSettings(page),
    startScan: listener =>
      hasBluetooth
        ? subscribeToAll(client => client.startScan(listener))
        : simulatedClient.startScan(listener),
    connect(probeId) {
      probeClient.disconnect();
      return (probeId === LISTED_PROBE.id ? simulatedClient : realClient).connect(probeId);
    },
    disconnect: () => clients.forEach(client => client.disconnect()),
    subscribeToStatus: listener =>
      realClient.subscribeToStatus(status => listener(mapStatus(status))),
    subscribeToReadings: listener => subscribeToAll(client => client.subscribeToReadings(listener)),
    subscribeToConnectionLoss: listener =>
      subscribeToAll(client => client.subscribeToConnectionLoss(listener)),
  };

  return {probeClient, followWizard: (store: ObservableStore) => player.followWizard(store)};
}
