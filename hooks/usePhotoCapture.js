import { NavigationRouteContext } from "@react-navigation/native";
import pick from "lodash/pick";
import { useContext, useEffect, useEffectEvent, useState } from "react";

import { getOpenCapture, removeOpenCapture, saveOpenCapture } from "../database/captureRepository";
import { storePickedPhoto } from "../sync/photoFiles";
import { useAction } from "./useAction";
import { useServices } from "./useServices";
import { FormContext } from "./useValidatedForm";
import { useWorkspace } from "./useWorkspace";

/**
 * Adds photos to the enclosing form and passes each new key to `onCaptured`. If the system killed the app while this
 * form's camera was open, it recovers that photo. `problem` is null, "denied", "blocked" or "interrupted".
 */
export function usePhotoCapture(onCaptured) {
  const { database } = useWorkspace();
  const services = useServices();
  const form = useContext(FormContext);
  const route = useContext(NavigationRouteContext);
  const [problem, setProblem] = useState(null);
  const action = useAction((task) => task());
  const formKey = form?.draftKey;

  async function addPhoto(uri) {
    onCaptured(await storePickedPhoto({ database, services }, uri));
  }

  async function pickPhoto(launchPicker) {
    setProblem(null);
    if (formKey) {
      await form.saveDraft();
      await saveOpenCapture(database, { formKey, route: route && pick(route, "name", "params") });
    }
    const uri = await launchPicker().finally(() => removeOpenCapture(database));
    if (uri) {
      await addPhoto(uri);
    }
  }

  async function takePhoto() {
    const permission = await services.photos.requestCameraPermission();
    if (permission === "granted") {
      await pickPhoto(services.photos.takePhoto);
    } else {
      setProblem(permission);
    }
  }

  async function recoverPhoto() {
    await removeOpenCapture(database);
    const uri = await services.photos.getPendingPhoto();
    if (uri) {
      await addPhoto(uri);
    } else {
      setProblem("interrupted");
    }
  }

  const handleOpenCapture = useEffectEvent((capture) => {
    if (capture && capture.formKey === formKey) {
      action.run(recoverPhoto);
    }
  });

  useEffect(() => {
    getOpenCapture(database).then((capture) => handleOpenCapture(capture), services.crashReports.report);
  }, [database, services]);

  return {
    takePhoto: () => action.run(takePhoto),
    choosePhoto: () => action.run(() => pickPhoto(services.photos.choosePhoto)),
    isBusy: action.isRunning,
    errorMessage: action.errorMessage,
    problem,
  };
}
