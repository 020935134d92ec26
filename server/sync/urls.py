from django.urls import path
from django.views.decorators.gzip import gzip_page

from sync.views import PullView, PushView, ZScoreView

urlpatterns = [
    path("push", PushView.as_view()),
    path("pull", gzip_page(PullView.as_view())),
    path("z-scores", ZScoreView.as_view()),
]
