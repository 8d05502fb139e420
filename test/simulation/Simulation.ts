import type { ReminderEvent } from '../../src/shared/platform/ReminderScheduler';
import type { TestApp } from '../support/TestApp';
import { getDate, type ModelClock } from './model/calendar';
import type { MedicineModel } from './model/MedicineModel';
import type { ModelDose } from './model/modelDose';

export interface MedicineDose {
  medicine: MedicineModel;
  dose: ModelDose;
}

/** The real app on a fake device, beside the model of what it should hold. */
export class Simulation {
  /** Includes the medicines that were deleted with their history kept. */
  medicines: MedicineModel[] = [];
  editableMedicines: MedicineModel[] = [];
  followUps = { followUpCount: 0, followUpIntervalMinutes: 10 };
  areNotificationsAllowed = true;
  /** The device's clock minus the true time. */
  clockErrorMs = 0;
  /** Whether the app has run during the current step. */
  hasAppRun = false;
  /** Every notification that was ever displayed, newest first. */
  notificationHistory: ReminderEvent[] = [];

  constructor(readonly app: TestApp) {
    this.subscribeToDeliveries();
  }

  get scheduler() {
    return this.app.services.reminderScheduler;
  }

  get clock(): ModelClock {
    const nowMs = this.app.services.clock.getNowMs();
    const timeZone = this.app.services.clock.getTimeZone();
    return { nowMs, timeZone, today: getDate(nowMs, timeZone) };
  }

  listVisibleDoses(fromDate: string): MedicineDose[] {
    return this.medicines.flatMap(medicine =>
      medicine.listVisibleDoses(fromDate).map(dose => ({ medicine, dose })),
    );
  }

  /** Mirrors a run of the app, which refills the events whatever else it changes. */
  updateModel(applyChange?: () => void): void {
    const { clock } = this;
    this.medicines.forEach(medicine => medicine.refresh(clock));
    applyChange?.();
    this.medicines.forEach(medicine => medicine.generateNextDoses());
    this.hasAppRun = true;
  }

  async setClock(nowMs: number): Promise<void> {
    this.app.services.clock.setTime(new Date(nowMs).toISOString());
    await this.scheduler.deliverDue();
  }

  async restartProcess(): Promise<void> {
    await this.app.restartProcess();
    this.subscribeToDeliveries();
  }

  private subscribeToDeliveries(): void {
    this.scheduler.onDelivery(async () => this.updateModel());
  }
}
