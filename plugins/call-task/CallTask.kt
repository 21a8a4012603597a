package com.deskline.calltask

import android.content.BroadcastReceiver
import android.content.Context
import android.content.Intent
import android.util.Log
import com.facebook.react.HeadlessJsTaskService
import com.facebook.react.bridge.Arguments
import com.facebook.react.jstasks.HeadlessJsTaskConfig

// An update repeats a start that was refused: once Telecom has the call, the app may start services.
private val TASK_EVENT_NAMES = listOf<String?>("onCallSessionAdded", "onCallSessionUpdated")

/** Receives the expo-callkit-telecom events that have no JavaScript listener. */
class CallEventReceiver : BroadcastReceiver() {
  override fun onReceive(context: Context, intent: Intent) {
    if (intent.getStringExtra("eventName") !in TASK_EVENT_NAMES) return
    try {
      context.startService(Intent(context, CallTaskService::class.java))
    } catch (error: IllegalStateException) {
      // Only a high-priority push lets a background app start a service.
      Log.w("CallTask", "startService(CallTaskService) was refused in the background", error)
    }
  }
}

/** Runs JavaScript for the length of a system call, also when a push started the process. */
class CallTaskService : HeadlessJsTaskService() {
  override fun getTaskConfig(intent: Intent?) =
    HeadlessJsTaskConfig("CallTask", Arguments.createMap(), isAllowedInForeground = true)
}
