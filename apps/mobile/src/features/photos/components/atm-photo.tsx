import ImageOff from "lucide-react-native/icons/image-off";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, Pressable } from "react-native";

import { Banner } from "@/shared/components/ui/banner";
import { Sheet } from "@/shared/components/ui/sheet";

import { FullPhoto } from "./full-photo";
import { resolvePhotoUrl } from "../services/photos";

type AtmPhotoProps = { photoUrl: string | null; atmName: string };

export function AtmPhoto({ photoUrl, atmName }: AtmPhotoProps): ReactNode {
  const { t } = useTranslation();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const [isEnlarged, setIsEnlarged] = useState(false);

  if (!photoUrl) return null;
  if (photoUrl === failedUrl) {
    return (
      <Banner
        icon={ImageOff}
        tone="muted"
        message={t("photos.loadFailed")}
        onPress={() => setFailedUrl(null)}
      />
    );
  }

  const uri = resolvePhotoUrl(photoUrl);
  const label = t("photos.description", { atmName });
  return (
    <>
      <Pressable
        role="button"
        aria-label={t("photos.enlarge")}
        onPress={() => setIsEnlarged(true)}
        className="h-44 overflow-hidden rounded-lg bg-surface-muted active:opacity-70"
      >
        <Image
          aria-label={label}
          source={{ uri }}
          onError={() => setFailedUrl(photoUrl)}
          className="flex-1"
        />
      </Pressable>
      {isEnlarged && (
        <Sheet title={atmName} closeLabel={t("common.close")} onClose={() => setIsEnlarged(false)}>
          <FullPhoto uri={uri} label={label} className="h-96" />
        </Sheet>
      )}
    </>
  );
}
