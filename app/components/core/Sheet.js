import BottomSheet, { BottomSheetBackdrop, BottomSheetFooter, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { createContext, useContext, useEffect, useRef, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useBackHandler } from '../../hooks/useBackHandler'
import { createStyles } from '../../style/createStyles'
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, SCREEN_MARGIN, SHEET_RADIUS } from '../../style/tokens'
import { useModal } from './ModalBackground'
import { SectionHeader } from './SectionHeader'

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS }
const TOP_GAP = 24
const BOTTOM_GAP = 16

// The library takes the footer as a component type. The context keeps that type stable, so it never remounts.
const FooterContext = createContext(null)

/**
 * A bottom sheet as tall as its content, which scrolls when it exceeds the screen. `onClose` must set `isOpen` to
 * false; Back, the backdrop and a downward swipe call it. `headerAction` sits beside the title and `footer` stays
 * fixed at the bottom. Text inputs belong on a screen or in a Dialog.
 */
export function Sheet({ isOpen, ...props }) {
  const [isMounted, setIsMounted] = useState(isOpen)
  if (isOpen && !isMounted) setIsMounted(true)
  useModal(isOpen, props.onClose)

  useEffect(() => {
    if (isOpen || !isMounted) return
    const timeoutId = setTimeout(() => setIsMounted(false), MOTION_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [isOpen, isMounted])

  if (!isMounted) return null
  return (
    <Portal>
      <MountedSheet isOpen={isOpen} {...props} />
    </Portal>
  )
}

function MountedSheet({ isOpen, onClose, title, headerAction, footer, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const sheetRef = useRef(null)
  const [footerHeight, setFooterHeight] = useState(0)
  useBackHandler(isOpen, onClose)

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss()
      sheetRef.current.snapToIndex(0)
    } else {
      sheetRef.current.close()
    }
  }, [isOpen])

  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={isOpen}
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      onAccessibilityEscape={onClose}
    >
      <FooterContext value={<View onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          enablePanDownToClose
          topInset={insets.top + TOP_GAP}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={Backdrop}
          footerComponent={footer ? Footer : undefined}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={() => isOpen && onClose()}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: (footer ? footerHeight : insets.bottom) + BOTTOM_GAP }]}>
              {title ? <SectionHeader title={title}>{headerAction}</SectionHeader> : null}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
    </View>
  )
}

function Footer(props) {
  return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>
}

function Backdrop(props) {
  const styles = useStyles()
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel='Close sheet'
      style={[props.style, styles.backdrop]}
    />
  )
}

const useStyles = createStyles(colors => ({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.background,
    borderRadius: 0,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
  handle: { width: 40, backgroundColor: colors.border },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SCREEN_MARGIN },
}))
